<resources>
    <string name="app_name">Karatline</string>
</resources>
