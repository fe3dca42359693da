<resources>
  <string name="app_name">Sweepline</string>
  <string name="ongoing_channel">Tracking status</string>
  <string name="notice_channel">Race notices</string>
  <string name="ongoing_title">Sweepline is running</string>
  <string name="ongoing_body">Tap to see your race.</string>
  <string name="stopped_title">Tracking has stopped</string>
  <string name="stopped_body">The committee cannot see you. Open Sweepline and check that location is allowed all the time.</string>
</resources>
