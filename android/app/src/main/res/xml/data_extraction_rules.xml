<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- A direct phone-to-phone transfer carries the records and the photos. -->
  <device-transfer>
    <include domain="database" path="async-storage" />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
