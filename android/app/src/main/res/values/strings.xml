<resources>
    <string name="app_name">Lanyuan</string>
</resources>
