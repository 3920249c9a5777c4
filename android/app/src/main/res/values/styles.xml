<resources>
  <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorPrimary">@color/splash_background</item>
    <item name="colorAccent">@color/accent</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <!-- Stays behind the app, so nothing flashes between the launch and the first render. -->
    <item name="android:windowBackground">@drawable/splash</item>
  </style>

  <style name="AppTheme" parent="BaseTheme" />
</resources>
