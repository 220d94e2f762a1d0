<resources>
    <string name="app_name">Exergo</string>
</resources>
