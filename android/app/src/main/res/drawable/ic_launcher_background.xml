<!-- Written by `npm run generate-icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="1.0000" android:scaleY="1.0000" android:translateX="0" android:translateY="0">
    <path android:fillColor="#0A6EA8" android:pathData="M0 0H108V108H0Z" />
    <path android:fillColor="#095C90" android:pathData="M0 54C30 50 44 68 66 66S92 54 108 56V108H0Z" />
    <path android:fillColor="#084A76" android:pathData="M0 72C26 68 40 86 62 84S92 70 108 72V108H0Z" />
  </group>
</vector>
