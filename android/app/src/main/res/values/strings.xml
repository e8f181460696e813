<resources>
    <string name="app_name">Night Patrol</string>
</resources>
