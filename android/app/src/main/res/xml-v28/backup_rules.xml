<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11: the cloud-backup rules of data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="file" path="shared" requireFlags="clientSideEncryption" />
    <exclude domain="file" path="shared/no-backup" />
    <exclude domain="file" path="shared/imported" />
</full-backup-content>
