<resources>
  <string name="app_name">Reading Focus</string>
</resources>
