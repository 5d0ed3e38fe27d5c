<resources>
    <string name="app_name">Nextword</string>
</resources>
