<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Another phone could not decrypt the session token, and a cloud backup
     stops altogether above 25 MB, so photos go only from phone to phone. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="sharedpref" path="SecureStore.xml" />
    <exclude domain="file" path="photos/" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </device-transfer>
</data-extraction-rules>
