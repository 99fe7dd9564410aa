<resources>
    <string name="app_name">Calendula</string>
</resources>
