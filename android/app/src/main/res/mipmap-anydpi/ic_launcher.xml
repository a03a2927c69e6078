<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/charcoal"/>
  <item android:drawable="@drawable/ic_mark"/>
</layer-list>
