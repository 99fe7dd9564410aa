<resources>
    <string name="app_name">Календула</string>
</resources>
