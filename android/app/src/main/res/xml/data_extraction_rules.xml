<?xml version="1.0" encoding="utf-8"?>
<!-- API keys are outside the included directory. The clipboard history is in shared/no-backup. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="shared" />
        <exclude domain="file" path="shared/no-backup" />
        <!-- One imported dictionary can exceed the 25 MB quota, which would stop the whole backup. -->
        <exclude domain="file" path="shared/imported" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="shared" />
        <exclude domain="file" path="shared/no-backup" />
    </device-transfer>
</data-extraction-rules>
