<resources>
  <string name="app_name">Vario Flight</string>
  <string name="vario_running">The vario is on</string>
  <string name="switch_off">Switch off</string>
</resources>
