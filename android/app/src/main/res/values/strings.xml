<resources>
    <string name="app_name">Trawers</string>
</resources>
