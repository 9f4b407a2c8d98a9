<!-- Android 11 and earlier: the planner and settings are backed up, the downloaded guide is not. -->
<full-backup-content>
  <exclude domain="file" path="offline" />
</full-backup-content>
