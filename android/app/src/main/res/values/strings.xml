<resources>
    <string name="app_name">Dalo</string>
</resources>
