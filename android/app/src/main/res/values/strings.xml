<resources>
    <string name="app_name">NightPatrolGuard</string>
</resources>
