<resources>
  <string name="app_name">Vario Flight</string>
</resources>