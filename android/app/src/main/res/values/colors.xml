<resources>
  <color name="charcoal">#1A1A1A</color>
  <color name="colorPrimary">#004F7C</color>
</resources>
