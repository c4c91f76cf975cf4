<!-- Android skips the whole cloud backup, spray log included, above 25 MB. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="draft-media" />
    </cloud-backup>
</data-extraction-rules>
