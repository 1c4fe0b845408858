<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Also the launch screen's colour. -->
        <item name="android:windowBackground">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:navigationBarColor">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="android:windowLightNavigationBar" tools:targetApi="27">@bool/is_light_theme</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>

        <item name="colorPrimary">@color/primary</item>
        <item name="colorAccent">@color/link</item>
        <item name="colorControlNormal">@color/text_secondary</item>
        <item name="colorBackgroundFloating">@color/surface</item>
        <item name="android:colorBackground">@color/surface</item>
        <item name="android:colorBackgroundFloating">@color/surface</item>

        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:timePickerStyle">@style/AppTimePicker</item>
        <item name="spinnerStyle">@style/AppSpinner</item>
    </style>

    <style name="AppTimePicker" parent="android:Widget.Material.TimePicker">
        <item name="android:headerBackground">@color/primary</item>
        <item name="android:numbersBackgroundColor">@color/surface_variant</item>
        <item name="android:numbersSelectorColor">@color/primary</item>
    </style>

    <style name="AppSpinner" parent="Widget.AppCompat.Spinner">
        <item name="android:popupBackground">@drawable/dropdown_background</item>
    </style>

</resources>
