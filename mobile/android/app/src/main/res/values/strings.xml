<resources>
  <string name="app_name">Okolo</string>
</resources>