<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <!-- Metro and the dev API use plain HTTP. -->
  <application android:usesCleartextTraffic="true" />
</manifest>
