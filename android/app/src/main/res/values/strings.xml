<resources>
  <string name="app_name" translatable="false">Namewell</string>
</resources>
