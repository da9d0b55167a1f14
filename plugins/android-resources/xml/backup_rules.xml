<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only the data directory is included, so secrets are not. -->
<full-backup-content>
  <include domain="file" path="." />
  <exclude domain="file" path="models" />
  <exclude domain="file" path="tmp" />
</full-backup-content>
