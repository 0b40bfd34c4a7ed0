<!-- frontend/assets/icon.svg, centered in the visible 72dp of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="1536"
  android:viewportHeight="1536">
  <group android:translateX="256" android:translateY="256">
    <path
      android:pathData="M372,450 V362 a140,140 0 0 1 280,0 v88"
      android:strokeColor="#F2BC66"
      android:strokeWidth="60" />
    <path
      android:fillColor="#FBF9F5"
      android:pathData="M496,492 C428,440 338,420 246,426 a28,28 0 0 0 -26,28 v274 a26,26 0 0 0 28,26 c92,-5 180,15 248,66 Z" />
    <path
      android:fillColor="#FBF9F5"
      android:pathData="M528,492 c68,-52 158,-72 250,-66 a28,28 0 0 1 26,28 v274 a26,26 0 0 1 -28,26 c-92,-5 -180,15 -248,66 Z" />
  </group>
</vector>
