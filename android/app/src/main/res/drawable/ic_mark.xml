<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:pivotX="54" android:pivotY="54" android:scaleX="0.9" android:scaleY="0.9">
    <path android:pathData="M28,50L54,74L80,50M44,44L54,74L64,44" android:strokeColor="#7AC6FF" android:strokeWidth="1.8"/>
    <path android:pathData="M24,50C27,33 40,27 54,27C68,27 81,33 84,50C76,43 66,40 54,40C42,40 32,43 24,50Z" android:fillColor="#FFD600"/>
    <path android:pathData="M54,72a5,5 0,1 0,0.01 0Z" android:fillColor="#7AC6FF"/>
  </group>
</vector>
