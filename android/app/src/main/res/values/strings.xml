<resources>
  <string name="app_name" translatable="false">Leadline</string>
</resources>
