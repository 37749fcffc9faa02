<resources>
    <string name="app_name">Gabay Halal</string>
</resources>
