<!-- Written by `npm run generate-icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <group android:scaleX="0.5000" android:scaleY="0.5000" android:translateX="0" android:translateY="0">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="3.4" android:strokeLineCap="round" android:pathData="M6 12q4.5-5 9 0t9 0 9 0 9 0M24 3v18" />
    <path android:fillColor="#FFFFFF" android:pathData="M24 20c2 0 3.2 2 4.6 5.5 1.7 4.2 4.4 8 4.4 12a9 9 0 0 1-18 0c0-4 2.7-7.8 4.4-12C20.8 22 22 20 24 20z" />
  </group>
</vector>
