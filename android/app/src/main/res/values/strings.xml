<resources>
    <string name="app_name">Acreline</string>
</resources>
