<!--
  From Android 12, allowBackup="false" does not stop device-to-device transfer.
  Tokens, the block and an open session must stay on the device that created them.
-->
<data-extraction-rules>
  <device-transfer>
    <exclude domain="database" path="." />
    <exclude domain="file" path="." />
    <exclude domain="root" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
