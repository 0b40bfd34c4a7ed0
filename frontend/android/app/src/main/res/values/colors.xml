<resources>
  <color name="app_background">#FBF9F5</color>
  <color name="app_primary">#1E6B57</color>
  <color name="icon_background">#1E6B57</color>
</resources>
