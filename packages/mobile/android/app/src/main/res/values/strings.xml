<resources>
    <string name="app_name">Gapwise</string>
</resources>
