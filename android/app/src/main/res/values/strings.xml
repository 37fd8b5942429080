<resources>
    <string name="app_name">Fieldwatt</string>
</resources>
