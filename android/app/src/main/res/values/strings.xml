<resources>
    <string name="app_name">GabayHalal</string>
</resources>
