<resources>
    <!-- The reader palette's primary and accent in src/theme/palettes.js. -->
    <color name="primary">#2F5525</color>
    <color name="accent">#4A7C35</color>
    <color name="icon_background">#2F5525</color>
</resources>
