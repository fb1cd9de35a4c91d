<resources>
  <color name="primary">#3C83F6</color>
  <color name="background">#11141D</color>
</resources>
