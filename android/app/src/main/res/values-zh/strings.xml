<resources>
    <string name="app_name">兰源</string>
</resources>
