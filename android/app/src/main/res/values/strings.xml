<resources>
    <string name="app_name">Petalfall</string>
</resources>
