<resources>
    <string name="app_name">Running Q</string>
</resources>
