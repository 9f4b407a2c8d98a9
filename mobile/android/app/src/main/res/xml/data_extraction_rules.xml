<!-- Android 12 and later: the planner and settings are backed up, the downloaded guide is not. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="offline" />
  </cloud-backup>
</data-extraction-rules>
