<resources>
  <style name="AppTheme" parent="BaseTheme">
    <item name="android:windowSplashScreenBackground">@color/splash_background</item>
    <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_logo</item>
  </style>
</resources>
