<!-- Android 11 and earlier. data_extraction_rules.xml gives the reason. -->
<full-backup-content>
    <exclude domain="file" path="draft-media" />
</full-backup-content>
