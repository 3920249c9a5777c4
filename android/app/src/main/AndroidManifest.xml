<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- Wi-Fi devices, the map and firmware. The socket, NetInfo and haptics libraries declare their own. -->
  <uses-permission android:name="android.permission.INTERNET" />

  <!-- react-native-ble-plx declares none of these. -->
  <uses-permission android:name="android.permission.BLUETOOTH" android:maxSdkVersion="30" />
  <uses-permission android:name="android.permission.BLUETOOTH_ADMIN" android:maxSdkVersion="30" />
  <uses-permission android:name="android.permission.BLUETOOTH_SCAN" android:usesPermissionFlags="neverForLocation" />
  <uses-permission android:name="android.permission.BLUETOOTH_CONNECT" />

  <!-- The phone's position, and Bluetooth scans before Android 12. -->
  <uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION" />
  <uses-permission android:name="android.permission.ACCESS_FINE_LOCATION" />

  <!-- expo-image-picker declares CAMERA. Before Android 10, it opens the camera only with this permission too. -->
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:node="replace" />

  <!-- The foreground service's types. connectedDevice also needs a radio permission, and Bluetooth's can be refused. -->
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_DATA_SYNC" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_LOCATION" />
  <uses-permission android:name="android.permission.CHANGE_NETWORK_STATE" />

  <!-- notify-kit adds these, but the app schedules no notification and leaves Do Not Disturb alone. -->
  <uses-permission android:name="android.permission.RECEIVE_BOOT_COMPLETED" tools:node="remove" />
  <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NOTIFICATION_POLICY" tools:node="remove" />

  <!-- The file libraries add these, but the app uses only its own directories and the system picker. -->
  <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
  <uses-permission android:name="android.permission.DOWNLOAD_WITHOUT_NOTIFICATION" tools:node="remove" />

  <!-- The permissions imply these features, which would hide the app from tablets without them. -->
  <uses-feature android:name="android.hardware.bluetooth" android:required="false" />
  <uses-feature android:name="android.hardware.bluetooth_le" android:required="false" />
  <uses-feature android:name="android.hardware.camera" android:required="false" />
  <uses-feature android:name="android.hardware.camera.autofocus" android:required="false" />
  <uses-feature android:name="android.hardware.location" android:required="false" />
  <uses-feature android:name="android.hardware.location.gps" android:required="false" />
  <uses-feature android:name="android.hardware.wifi" android:required="false" />

  <application
    android:name=".MainApplication"
    android:allowBackup="false"
    android:dataExtractionRules="@xml/data_extraction_rules"
    android:enableOnBackInvokedCallback="false"
    android:fullBackupContent="false"
    android:icon="@mipmap/ic_launcher"
    android:label="@string/app_name"
    android:localeConfig="@xml/locales_config"
    android:supportsRtl="false"
    android:theme="@style/AppTheme"
    android:usesCleartextTraffic="false"
    tools:replace="android:allowBackup,android:supportsRtl">

    <!--
      configChanges: recreating the activity would drop the device connections.
      adjustResize: an edge-to-edge window is not resized; this mode only reports the keyboard to the root KeyboardAvoidingView.
    -->
    <activity
      android:name=".MainActivity"
      android:configChanges="keyboard|keyboardHidden|navigation|orientation|screenSize|screenLayout|uiMode|smallestScreenSize|assetsPaths"
      android:exported="true"
      android:launchMode="singleTask"
      android:windowSoftInputMode="adjustResize">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
      <!-- Open with Leadline. Android knows no type for sonar logs, so they arrive as octet-stream. -->
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <action android:name="android.intent.action.SEND" />
        <action android:name="android.intent.action.SEND_MULTIPLE" />
        <category android:name="android.intent.category.DEFAULT" />
        <data android:mimeType="application/gpx+xml" />
        <data android:mimeType="application/gpx" />
        <data android:mimeType="application/vnd.google-earth.kml+xml" />
        <data android:mimeType="application/vnd.google-earth.kmz" />
        <data android:mimeType="application/geo+json" />
        <data android:mimeType="application/json" />
        <data android:mimeType="application/xml" />
        <data android:mimeType="application/zip" />
        <data android:mimeType="application/x-zip-compressed" />
        <data android:mimeType="application/octet-stream" />
        <data android:mimeType="text/xml" />
        <data android:mimeType="text/csv" />
        <data android:mimeType="text/comma-separated-values" />
      </intent-filter>
      <!-- NMEA logs. A SEND of this type is a message, not a file. -->
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <data android:mimeType="text/plain" />
      </intent-filter>
    </activity>

    <service
      android:name="app.notifee.core.ForegroundService"
      android:foregroundServiceType="connectedDevice|dataSync|location" />

    <!-- expo-location's service is for background tasks; the app uses only its compass. -->
    <service android:name="expo.modules.location.services.LocationTaskService" tools:node="remove" />
    <!-- With this, expo-image-picker has Google Play download a photo picker. Older phones use the file picker instead. -->
    <service android:name="com.google.android.gms.metadata.ModuleDependencies" tools:node="remove" />

    <!-- These would start the app without the user. -->
    <receiver android:name="app.notifee.core.AlarmPermissionBroadcastReceiver" tools:node="remove" />
    <receiver android:name="app.notifee.core.BlockStateBroadcastReceiver" tools:node="remove" />
    <receiver android:name="app.notifee.core.NotificationAlarmReceiver" tools:node="remove" />
    <receiver android:name="app.notifee.core.RebootBroadcastReceiver" tools:node="remove" />
  </application>
</manifest>
