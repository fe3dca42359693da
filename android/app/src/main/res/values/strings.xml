<resources>
    <string name="app_name">Sweepline</string>
</resources>
