<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.INTERNET" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION" />

    <!-- Libraries add these, and the app uses none of them. -->
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.DOWNLOAD_WITHOUT_NOTIFICATION" tools:node="remove" />
    <uses-permission android:name="android.permission.USE_BIOMETRIC" tools:node="remove" />
    <uses-permission android:name="android.permission.USE_FINGERPRINT" tools:node="remove" />
    <uses-permission android:name="android.permission.ACCESS_WIFI_STATE" tools:node="remove" />
    <uses-permission android:name="android.permission.WAKE_LOCK" tools:node="remove" />

    <!-- From Android 11, a persisted grant does not always keep another app's provider visible. -->
    <queries>
      <intent>
        <action android:name="android.content.action.DOCUMENTS_PROVIDER" />
      </intent>
    </queries>

    <!-- Cleartext is for http pages in the browser. parseHubUrl requires https for the hub. -->
    <!-- A right-to-left layout swaps left and right, which would mirror the terminal's columns. -->
    <application
      android:name=".MainApplication"
      android:label="@string/app_name"
      android:icon="@mipmap/ic_launcher"
      android:allowBackup="false"
      android:dataExtractionRules="@xml/data_extraction_rules"
      android:hasFragileUserData="true"
      android:theme="@style/AppTheme"
      android:usesCleartextTraffic="true"
      android:supportsRtl="false"
      tools:replace="android:allowBackup,android:supportsRtl">
      <!-- Connecting a hardware keyboard changes `navigation`, and must not restart the app. -->
      <activity
        android:name=".MainActivity"
        android:label="@string/app_name"
        android:configChanges="keyboard|keyboardHidden|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
        android:theme="@style/LaunchTheme"
        android:launchMode="singleTask"
        android:windowSoftInputMode="adjustResize"
        android:exported="true">
        <intent-filter>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.LAUNCHER" />
        </intent-filter>
      </activity>
      <service
        android:name=".capture.ScreenCaptureService"
        android:foregroundServiceType="mediaProjection"
        android:stopWithTask="true"
        android:exported="false" />
      <!-- Only the system holds MANAGE_DOCUMENTS. Other apps get what the user picks for them. -->
      <provider
        android:name=".directories.AppDocumentsProvider"
        android:authorities="${applicationId}.documents"
        android:permission="android.permission.MANAGE_DOCUMENTS"
        android:grantUriPermissions="true"
        android:exported="true">
        <intent-filter>
            <action android:name="android.content.action.DOCUMENTS_PROVIDER" />
        </intent-filter>
      </provider>
    </application>
</manifest>
