<resources>
    <string name="app_name">Dalo</string>
    <string name="reminder_channel_name">Service reminders</string>
    <string name="reminder_channel_description">Reminders you set for worship services</string>
</resources>
