<resources>
    <string name="app_name">Kabidhi</string>
</resources>
