<resources>
  <color name="navy">#133E87</color>
  <color name="launch_ground">#EAF8FF</color>
</resources>
