<resources>
    <string name="app_name">Tuiqiao</string>
</resources>
