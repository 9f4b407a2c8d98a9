<resources>
  <color name="primary">#007A7A</color>
  <color name="background">#FFFFFF</color>
  <color name="launcher_background">#FFFFFF</color>
</resources>
