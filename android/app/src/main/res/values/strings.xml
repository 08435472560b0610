<resources>
    <string name="app_name">Galbe</string>
</resources>
