<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only the data directory is included, so secrets are not. -->
<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="file" path="." />
    <exclude domain="file" path="models" />
    <exclude domain="file" path="tmp" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
    <exclude domain="file" path="models" />
    <exclude domain="file" path="tmp" />
  </device-transfer>
</data-extraction-rules>
