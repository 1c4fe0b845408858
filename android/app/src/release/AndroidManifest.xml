<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Merged in by notifee. Without it, the process cannot open a network socket. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
