<resources>
    <color name="primary">#223D1B</color>
    <color name="accent">#94C973</color>
</resources>
