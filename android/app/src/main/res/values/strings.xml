<resources>
    <string name="app_name">Lastdrop</string>
</resources>
