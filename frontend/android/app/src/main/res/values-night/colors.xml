<resources>
  <color name="app_background">#181613</color>
  <color name="app_primary">#7CCBB0</color>
</resources>
